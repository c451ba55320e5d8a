<?xml version="1.0" encoding="utf-8"?>
<!--
  The file domain holds the SQLite database and the sample files that its rows point at, so they are
  restored together or not at all. The app rebuilds the excluded directories, and they would count
  towards the 25 MB quota of a cloud backup. RKStorage holds the settings.

  The sharedpref domain must stay out: it holds the secure store, which no other installation can decrypt.
-->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="." />
    <include domain="database" path="RKStorage" />
    <exclude domain="file" path="exports" />
    <exclude domain="file" path="firmware" />
    <exclude domain="file" path="outbox" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="." />
    <include domain="database" path="RKStorage" />
  </device-transfer>
</data-extraction-rules>

import accelerationSection from './locales/en/acceleration.json';
import accountSection from './locales/en/account.json';
import brandingSection from './locales/en/branding.json';
import chartSection from './locales/en/chart.json';
import commonSection from './locales/en/common.json';
import compareSection from './locales/en/compare.json';
import deviceSection from './locales/en/device.json';
import exportSection from './locales/en/export.json';
import firmwareSection from './locales/en/firmware.json';
import garageSection from './locales/en/garage.json';
import importSection from './locales/en/import.json';
import inboxSection from './locales/en/inbox.json';
import iosSection from './locales/en/ios.json';
import liveSection from './locales/en/live.json';
import mapSection from './locales/en/map.json';
import replaySection from './locales/en/replay.json';
import sendSection from './locales/en/send.json';
import sessionsSection from './locales/en/sessions.json';
import settingsSection from './locales/en/settings.json';
import shareCardSection from './locales/en/shareCard.json';
import tipsSection from './locales/en/tips.json';
import tracksSection from './locales/en/tracks.json';

export const en = {
  acceleration: accelerationSection,
  account: accountSection,
  branding: brandingSection,
  chart: chartSection,
  common: commonSection,
  compare: compareSection,
  device: deviceSection,
  export: exportSection,
  firmware: firmwareSection,
  garage: garageSection,
  import: importSection,
  inbox: inboxSection,
  ios: iosSection,
  live: liveSection,
  map: mapSection,
  replay: replaySection,
  send: sendSection,
  sessions: sessionsSection,
  settings: settingsSection,
  shareCard: shareCardSection,
  tips: tipsSection,
  tracks: tracksSection,
};

use std::fs;

use serde_json::json;

use crate::support::{TestApp, read_error, read_json};

const IMAGE: (&str, &str) = ("firmware.bin", "abc");
/// The SHA-256 test vector for "abc".
const IMAGE_SHA256: &str = "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad";
const ENGLISH_NOTES: (&str, &str) = ("notes.en.txt", "Faster GPS fix\n");

fn publish_release(app: &TestApp, name: &str, files: &[(&str, &str)]) {
    let directory = app.firmware_directory.path().join(name);
    fs::create_dir(&directory).unwrap();
    for (file_name, content) in files {
        fs::write(directory.join(file_name), content).unwrap();
    }
}

#[tokio::test]
async fn latest_release_has_size_digest_and_notes_by_language() {
    let app = TestApp::start().await;
    publish_release(
        &app,
        "1.4.0",
        &[IMAGE, ENGLISH_NOTES, ("notes.pl.txt", "Szybszy GPS")],
    );

    let release = read_json(app.server.client.get("/firmware/latest").await).await;

    let expected = json!({
        "version": "1.4.0",
        "sizeBytes": 3,
        "sha256": IMAGE_SHA256,
        "releaseNotes": { "en": "Faster GPS fix", "pl": "Szybszy GPS" },
    });
    assert_eq!(release, expected);
}

#[tokio::test]
async fn versions_are_ordered_numerically() {
    let app = TestApp::start().await;
    for version in ["1.9.0", "1.10.0", "1.2.0"] {
        publish_release(&app, version, &[IMAGE, ENGLISH_NOTES]);
    }

    let release = read_json(app.server.client.get("/firmware/latest").await).await;

    assert_eq!(release["version"], "1.10.0");
}

#[tokio::test]
async fn incomplete_and_unversioned_releases_are_skipped() {
    let app = TestApp::start().await;
    publish_release(&app, "1.0.0", &[IMAGE, ENGLISH_NOTES]);
    publish_release(&app, "2.0.0", &[IMAGE]);
    publish_release(&app, "3.0.0", &[ENGLISH_NOTES]);
    publish_release(&app, "staging", &[IMAGE, ENGLISH_NOTES]);

    let release = read_json(app.server.client.get("/firmware/latest").await).await;

    assert_eq!(release["version"], "1.0.0");
}

#[tokio::test]
async fn image_is_downloaded_without_an_account() {
    let app = TestApp::start().await;
    publish_release(&app, "1.2.3+4", &[IMAGE, ENGLISH_NOTES]);

    let response = app.server.client.get("/firmware/1.2.3+4").await;

    assert_eq!(response.text().await.unwrap(), "abc");
}

#[tokio::test]
async fn unpublished_firmware_gives_404() {
    let app = TestApp::start().await;

    for path in ["/firmware/latest", "/firmware/1.0.0"] {
        assert_eq!(
            read_error(app.server.client.get(path).await).await,
            "404 firmwareNotFound"
        );
    }
}

#[tokio::test]
async fn path_that_is_not_a_version_is_refused() {
    let app = TestApp::start().await;
    publish_release(&app, "staging", &[IMAGE, ENGLISH_NOTES]);

    for path in ["/firmware/staging", "/firmware/1.0.0%2F..%2Fstaging"] {
        assert_eq!(
            read_error(app.server.client.get(path).await).await,
            "400 invalidRequest"
        );
    }
}

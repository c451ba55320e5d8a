use std::net::SocketAddr;

use rand::{Rng, SeedableRng, rngs::StdRng};
use reqwest::{Method, RequestBuilder, Response};
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use tokio::{io::AsyncWriteExt, net::TcpStream};
use uuid::Uuid;

#[derive(Clone, Debug)]
pub struct ApiClient {
    pub address: SocketAddr,
    http: reqwest::Client,
}

impl ApiClient {
    pub fn new(address: SocketAddr) -> Self {
        Self {
            address,
            http: reqwest::Client::builder().no_proxy().build().unwrap(),
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.http
            .request(method, format!("http://{}{path}", self.address))
    }

    pub async fn get(&self, path: &str) -> Response {
        self.build_request(Method::GET, path).send().await.unwrap()
    }

    pub async fn post_json(&self, path: &str, body: Value) -> Response {
        self.build_request(Method::POST, path)
            .json(&body)
            .send()
            .await
            .unwrap()
    }

    pub async fn request_code(&self, email: &str) -> Response {
        self.post_json("/auth/code", json!({ "email": email, "language": "en" }))
            .await
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> Response {
        self.post_json("/auth/verify", json!({ "email": email, "code": code }))
            .await
    }
}

#[derive(Clone, Debug)]
pub struct TestUser {
    pub client: ApiClient,
    pub id: Uuid,
    pub handle: String,
    pub token: String,
}

pub struct SentSession {
    pub item_id: String,
    pub media_id: Uuid,
    pub bytes: Vec<u8>,
}

impl TestUser {
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client
            .build_request(method, path)
            .bearer_auth(&self.token)
    }

    pub async fn send_request(&self, method: Method, path: &str) -> Response {
        self.build_request(method, path).send().await.unwrap()
    }

    pub async fn get(&self, path: &str) -> Response {
        self.send_request(Method::GET, path).await
    }

    pub async fn change_handle(&self, handle: &str) -> Response {
        self.build_request(Method::PATCH, "/me")
            .json(&json!({ "handle": handle }))
            .send()
            .await
            .unwrap()
    }

    pub async fn delete_account(&self) {
        assert_eq!(self.send_request(Method::DELETE, "/me").await.status(), 204);
    }

    pub async fn put_media(
        &self,
        media_id: Uuid,
        offset: usize,
        length: usize,
        body: &[u8],
    ) -> Response {
        self.build_request(Method::PUT, &format!("/media/{media_id}"))
            .header("Upload-Offset", offset)
            .header("Upload-Length", length)
            .body(body.to_vec())
            .send()
            .await
            .unwrap()
    }

    /// Starts a `PUT` of `length` bytes, sends only `prefix`, and leaves the connection open.
    pub async fn start_partial_put(
        &self,
        media_id: Uuid,
        length: usize,
        prefix: &[u8],
    ) -> TcpStream {
        let mut stream = TcpStream::connect(self.client.address).await.unwrap();
        let head = format!(
            "PUT /media/{media_id} HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {}\r\n\
             Upload-Offset: 0\r\nUpload-Length: {length}\r\nContent-Length: {length}\r\n\r\n",
            self.token
        );
        stream.write_all(head.as_bytes()).await.unwrap();
        stream.write_all(prefix).await.unwrap();
        stream
    }

    /// `None` if the server has no such upload.
    pub async fn get_upload_offset(&self, media_id: Uuid) -> Option<usize> {
        let response = self
            .send_request(Method::HEAD, &format!("/media/{media_id}"))
            .await;
        (response.status() != 404).then(|| get_header(&response, "Upload-Offset").parse().unwrap())
    }

    pub async fn upload_bytes(&self, bytes: &[u8]) -> Uuid {
        let media_id = Uuid::new_v4();
        assert_eq!(
            self.put_media(media_id, 0, bytes.len(), bytes)
                .await
                .status(),
            204
        );
        media_id
    }

    pub async fn get_media(&self, media_id: Uuid) -> Response {
        self.get(&format!("/media/{media_id}")).await
    }

    pub async fn download_bytes(&self, media_id: Uuid) -> Vec<u8> {
        self.get_media(media_id)
            .await
            .error_for_status()
            .unwrap()
            .bytes()
            .await
            .unwrap()
            .into()
    }

    pub async fn post_send(&self, request: &Value) -> Response {
        self.build_request(Method::POST, "/sessions/send")
            .json(request)
            .send()
            .await
            .unwrap()
    }

    pub async fn send_media(&self, recipient: &TestUser, media_id: Uuid, bytes: &[u8]) -> Response {
        self.post_send(&create_send_request(&recipient.handle, media_id, bytes))
            .await
    }

    pub async fn send_session(&self, recipient: &TestUser) -> SentSession {
        let bytes = create_bytes(100);
        let media_id = self.upload_bytes(&bytes).await;
        let body = read_json(self.send_media(recipient, media_id, &bytes).await).await;
        SentSession {
            item_id: body["itemId"].as_str().unwrap().to_owned(),
            media_id,
            bytes,
        }
    }

    pub async fn list_inbox_ids(&self) -> Vec<String> {
        let page = read_json(self.get("/inbox?limit=100").await).await;
        page["items"]
            .as_array()
            .unwrap()
            .iter()
            .map(|item| item["id"].as_str().unwrap().to_owned())
            .collect()
    }

    pub async fn accept_item(&self, item_id: &str) -> Response {
        self.send_request(Method::POST, &format!("/inbox/{item_id}/accept"))
            .await
    }

    pub async fn decline_item(&self, item_id: &str) -> Response {
        self.send_request(Method::DELETE, &format!("/inbox/{item_id}"))
            .await
    }
}

pub fn create_send_request(recipient_handle: &str, media_id: Uuid, bytes: &[u8]) -> Value {
    json!({
        "recipientHandle": recipient_handle,
        "mediaId": media_id,
        "sha256": compute_sha256(bytes),
        "summary": {
            "trackName": "Tor Poznań",
            "vehicleName": "Rental 9",
            "vehicleType": "kart",
            "startedAt": "2026-05-02T09:30:00Z",
            "lapCount": 12,
            "bestLapMs": 61234,
            "trackOutline": "0000ff80",
        },
    })
}

/// Pseudo-random bytes, the same on every run.
pub fn create_bytes(length: usize) -> Vec<u8> {
    let mut bytes = vec![0; length];
    StdRng::seed_from_u64(1).fill_bytes(&mut bytes);
    bytes
}

pub fn compute_sha256(bytes: &[u8]) -> String {
    hex::encode(Sha256::digest(bytes))
}

pub fn get_header<'a>(response: &'a Response, name: &str) -> &'a str {
    response.headers()[name].to_str().unwrap()
}

pub async fn read_json(response: Response) -> Value {
    assert_eq!(response.status(), 200, "{:?}", response.text().await);
    response.json().await.unwrap()
}

/// Returns the status and the error code, such as `404 userNotFound`.
pub async fn read_error(response: Response) -> String {
    let status = response.status().as_u16();
    let body: Value = response
        .json()
        .await
        .unwrap_or_else(|_| panic!("status {status} has no JSON body"));
    assert!(
        body["message"].is_string(),
        "expected an error, received {body}"
    );
    format!("{status} {}", body["code"].as_str().unwrap())
}

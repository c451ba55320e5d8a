//! Everything that is derived from `SECRET_KEY`: bearer tokens and keyed hashes.

use chrono::{DateTime, TimeDelta, Utc};
use hmac::{Hmac, KeyInit, Mac};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use sha2::Sha256;
use uuid::Uuid;

const TOKEN_LIFETIME: TimeDelta = TimeDelta::days(90);

#[derive(Deserialize, Serialize)]
struct Claims {
    sub: Uuid,
    iat: i64,
    exp: i64,
}

pub struct Keys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
    hmac: Hmac<Sha256>,
}

impl Keys {
    pub fn new(secret_key: &str) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        validation.leeway = 0;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret_key.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret_key.as_bytes())?,
            validation,
            hmac: Hmac::new_from_slice(secret_key.as_bytes())?,
        })
    }

    pub fn issue_token(
        &self,
        user_id: Uuid,
        now: DateTime<Utc>,
    ) -> jsonwebtoken::errors::Result<String> {
        let claims = Claims {
            sub: user_id,
            iat: now.timestamp(),
            exp: (now + TOKEN_LIFETIME).timestamp(),
        };
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)
    }

    /// Returns the user id of a correctly signed token that has not expired.
    pub fn verify_token(&self, token: &str) -> Option<Uuid> {
        let data = jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation);
        data.ok().map(|data| data.claims.sub)
    }

    /// Each field is prefixed with its length. The input is therefore unambiguous, and starts with
    /// a zero byte, which the signed part of a token never does.
    pub fn compute_hash(&self, fields: &[&str]) -> Vec<u8> {
        let mut hmac = self.hmac.clone();
        for field in fields {
            hmac.update(&(field.len() as u64).to_be_bytes());
            hmac.update(field.as_bytes());
        }
        hmac.finalize().into_bytes().to_vec()
    }
}

use serde::Serialize;
use serde_json::value::RawValue;
use sqlx::{
    Decode, Postgres, Type, ValueRef,
    error::BoxDynError,
    postgres::{PgTypeInfo, PgValueRef},
};

/// The text of a `json` column, which serialises verbatim.
///
/// `sqlx::types::Json<Box<RawValue>>` parses the text again, which costs about a quarter of the
/// server's CPU time for an inbox page.
#[derive(Serialize)]
#[serde(transparent)]
pub struct StoredJson(Box<RawValue>);

impl Type<Postgres> for StoredJson {
    fn type_info() -> PgTypeInfo {
        PgTypeInfo::with_name("json")
    }
}

impl Decode<'_, Postgres> for StoredJson {
    fn decode(value: PgValueRef<'_>) -> Result<Self, BoxDynError> {
        if !Self::compatible(&value.type_info()) {
            return Err(format!("expected type JSON, received {}", value.type_info()).into());
        }
        let text = value.as_str()?.trim().to_owned();
        // SAFETY: PostgreSQL accepts only a single well-formed JSON value into the `json` type, and
        // the surrounding whitespace is trimmed.
        #[expect(unsafe_code)]
        Ok(Self(unsafe { RawValue::from_string_unchecked(text) }))
    }
}

use serde::Deserialize;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "mail_language", rename_all = "lowercase")]
pub enum Language {
    En,
    Pl,
    De,
    It,
    Es,
}

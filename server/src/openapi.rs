use utoipa::{
    OpenApi,
    openapi::{
        Content, Ref, ResponseBuilder,
        security::{HttpAuthScheme, HttpBuilder, SecurityScheme},
    },
};

use crate::{
    error::ErrorBody,
    events::{ClientMessage, ServerMessage},
    router::create_routes,
};

#[derive(OpenApi)]
#[openapi(
    info(title = "Kerbline API"),
    components(schemas(ErrorBody, ClientMessage, ServerMessage))
)]
struct ApiDocument;

/// Returns the contents of `openapi.json`.
pub fn render_openapi() -> serde_json::Result<String> {
    let mut document = ApiDocument::openapi().merge_from(create_routes().into_openapi());
    document.info.license = None;

    let bearer = HttpBuilder::new()
        .scheme(HttpAuthScheme::Bearer)
        .bearer_format("JWT")
        .build();
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("bearer", SecurityScheme::Http(bearer));

    let default_response = ResponseBuilder::new()
        .description("Any other error, such as `invalidRequest`, `unauthorized` or `internalError`")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ErrorBody"))),
        )
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.head,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".to_owned(), default_response.clone().into());
        }
    }
    Ok(document.to_pretty_json()? + "\n")
}

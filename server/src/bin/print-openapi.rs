fn main() -> serde_json::Result<()> {
    print!("{}", kerbline_server::openapi::render_openapi()?);
    Ok(())
}

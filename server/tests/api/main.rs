//! Tests of the server executable against real PostgreSQL. Each test has its own database.

mod accounts;
mod configuration;
mod downloads;
mod events;
mod firmware;
mod http;
mod inbox;
mod jobs;
mod mail;
mod sending;
mod sign_in;
mod sign_in_limits;
mod support;
mod upload_interruptions;
mod uploads;

//! Accounts, session exchange and firmware downloads for the Kerbline app.

pub mod config;
pub mod jobs;
pub mod openapi;
pub mod server;

mod account;
mod auth;
mod database;
mod error;
mod events;
mod files;
mod firmware;
mod health;
mod inbox;
mod language;
mod mail;
mod media;
mod router;
mod sessions;
mod state;
mod users;

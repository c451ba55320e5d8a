//! Sign-in mail, sent through an outbox table.

mod mailer;
mod outbox;
mod templates;

pub use self::{
    mailer::Mailer,
    outbox::{enqueue_sign_in_mail, run_mail_worker},
};

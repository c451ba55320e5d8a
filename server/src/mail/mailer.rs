use std::time::Duration;

use anyhow::Context;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
    transport::smtp,
};
use uuid::Uuid;

use super::templates::MailText;
use crate::config::Config;

const SEND_TIMEOUT: Duration = Duration::from_secs(15);

/// Omits the text of SMTP replies, which often repeats the recipient's address.
#[derive(Debug, thiserror::Error)]
pub enum DeliveryError {
    #[error("the message cannot be built")]
    InvalidMessage,
    #[error("the SMTP server did not finish within {SEND_TIMEOUT:?}")]
    Timeout,
    #[error("the SMTP server replied with status {0}")]
    Rejected(smtp::response::Code),
    #[error("the SMTP server sent an unreadable reply")]
    InvalidReply,
    #[error(transparent)]
    Connection(smtp::Error),
}

impl From<smtp::Error> for DeliveryError {
    fn from(error: smtp::Error) -> Self {
        match error.status() {
            Some(status) => Self::Rejected(status),
            None if error.is_response() => Self::InvalidReply,
            None => Self::Connection(error),
        }
    }
}

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .context("SMTP_URL is invalid")?
            .build();
        Ok(Self {
            transport,
            sender: config.mail_from.clone(),
        })
    }

    pub async fn send_mail(&self, email: &str, text: MailText) -> Result<(), DeliveryError> {
        let recipient = email.parse().map_err(|_| DeliveryError::InvalidMessage)?;
        let message = Message::builder()
            .message_id(Some(format!(
                "<{}@{}>",
                Uuid::new_v4(),
                self.sender.email.domain()
            )))
            .from(self.sender.clone())
            .to(Mailbox::new(None, recipient))
            .subject(text.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(text.body)
            .map_err(|_| DeliveryError::InvalidMessage)?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .map_err(|_| DeliveryError::Timeout)??;
        Ok(())
    }
}

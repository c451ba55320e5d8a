use std::{
    io,
    sync::{Arc, Mutex},
};

use mail_parser::MessageParser;
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
    sync::watch,
};

use super::wait_for_value;

#[derive(Clone, Copy, PartialEq)]
pub enum SmtpMode {
    Accept,
    /// Closes each connection at once.
    Disconnect,
    /// Refuses each recipient with a reply that repeats the address.
    RejectRecipient,
    /// Records each mail, and withholds the final reply until the mode changes.
    WithholdReply,
}

pub struct ReceivedMail {
    pub recipient: String,
    pub subject: String,
    pub body: String,
}

impl ReceivedMail {
    pub fn get_code(&self) -> String {
        let is_code =
            |line: &&str| line.len() == 6 && line.bytes().all(|byte| byte.is_ascii_digit());
        self.body.lines().find(is_code).unwrap().to_owned()
    }
}

type Mails = Arc<Mutex<Vec<ReceivedMail>>>;

pub struct FakeSmtpServer {
    pub port: u16,
    mode: watch::Sender<SmtpMode>,
    mails: Mails,
}

impl FakeSmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let server = Self {
            port: listener.local_addr().unwrap().port(),
            mode: watch::Sender::new(SmtpMode::Accept),
            mails: Mails::default(),
        };
        let (mode, mails) = (server.mode.subscribe(), server.mails.clone());
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, mode.clone(), mails.clone()));
            }
        });
        server
    }

    pub fn set_mode(&self, mode: SmtpMode) {
        self.mode.send_replace(mode);
    }

    pub fn list_recipients(&self) -> Vec<String> {
        self.mails
            .lock()
            .unwrap()
            .iter()
            .map(|mail| mail.recipient.clone())
            .collect()
    }

    /// Waits for a mail to `recipient` and removes it from the received ones.
    pub async fn take_mail(&self, recipient: &str) -> ReceivedMail {
        wait_for_value("a mail", async || {
            let mut mails = self.mails.lock().unwrap();
            let index = mails.iter().position(|mail| mail.recipient == recipient)?;
            Some(mails.remove(index))
        })
        .await
    }
}

async fn serve_connection(
    stream: TcpStream,
    mut mode: watch::Receiver<SmtpMode>,
    mails: Mails,
) -> io::Result<()> {
    if *mode.borrow() == SmtpMode::Disconnect {
        return Ok(());
    }
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        let mut reply = "250 ok\r\n".to_owned();
        if command.starts_with("RCPT") && *mode.borrow() == SmtpMode::RejectRecipient {
            reply = format!("550 {command} is unknown\r\n");
        } else if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mut source = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                source += &format!("{line}\r\n");
            }
            mails.lock().unwrap().push(parse_mail(&source));
            mode.wait_for(|mode| *mode != SmtpMode::WithholdReply)
                .await
                .map_err(io::Error::other)?;
        }
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}

fn parse_mail(source: &str) -> ReceivedMail {
    let message = MessageParser::default().parse(source).unwrap();
    ReceivedMail {
        recipient: message
            .to()
            .unwrap()
            .first()
            .unwrap()
            .address()
            .unwrap()
            .to_owned(),
        subject: message.subject().unwrap().to_owned(),
        body: message.body_text(0).unwrap().into_owned(),
    }
}

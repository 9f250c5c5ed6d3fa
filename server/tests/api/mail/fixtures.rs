//! An SMTP server on a loopback port.

use std::net::SocketAddr;
use std::time::Duration;

use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use serde_json::json;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpSocket, TcpStream};
use tokio::sync::{Mutex, mpsc};

use crate::support::{INSTITUTION_CODE, TestApp, TestRequest};

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(60);
const LISTEN_BACKLOG: u32 = 16;

pub struct ReceivedMail {
    /// From the envelope.
    pub recipients: Vec<String>,
    pub headers: String,
    /// Decoded, with `\n` line ends.
    pub body: String,
}

impl ReceivedMail {
    fn parse(recipients: Vec<String>, content: &str) -> Self {
        let (headers, encoded_body) = content.split_once("\n\n").unwrap();
        let encoding =
            headers.lines().find_map(|line| line.strip_prefix("Content-Transfer-Encoding: "));
        let body_bytes = match encoding {
            Some("base64") => BASE64_STANDARD.decode(encoded_body.replace('\n', "")).unwrap(),
            Some("quoted-printable") => decode_quoted_printable(encoded_body),
            _ => encoded_body.into(),
        };
        let body = String::from_utf8(body_bytes).unwrap().replace("\r\n", "\n");
        Self { recipients, headers: headers.to_owned(), body }
    }

    pub fn get_setup_code(&self) -> &str {
        self.body.lines().find_map(|line| line.strip_prefix("Setup code: ")).unwrap()
    }
}

fn decode_quoted_printable(text: &str) -> Vec<u8> {
    let unwrapped_text = text.replace("=\n", "");
    let mut segments = unwrapped_text.split('=');

    let mut bytes = Vec::from(segments.next().unwrap());
    for (hex_digits, literal) in segments.map(|segment| segment.split_at(2)) {
        bytes.push(u8::from_str_radix(hex_digits, 16).unwrap());
        bytes.extend(literal.bytes());
    }
    bytes
}

/// Holds the port, and refuses connections until it is started.
pub struct StoppedSmtpServer(TcpSocket);

impl StoppedSmtpServer {
    pub fn start(self) -> SmtpServer {
        let listener = self.0.listen(LISTEN_BACKLOG).unwrap();
        let (sender, receiver) = mpsc::unbounded_channel();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_smtp_client(stream, sender.clone()));
            }
        });
        SmtpServer(Mutex::new(receiver))
    }
}

pub struct SmtpServer(Mutex<mpsc::UnboundedReceiver<ReceivedMail>>);

impl SmtpServer {
    pub async fn receive_mail(&self) -> ReceivedMail {
        let mut receiver = self.0.lock().await;
        tokio::time::timeout(RECEIVE_TIMEOUT, receiver.recv()).await.unwrap().unwrap()
    }
}

async fn serve_smtp_client(
    mut stream: TcpStream,
    sender: mpsc::UnboundedSender<ReceivedMail>,
) -> anyhow::Result<()> {
    let (reader, mut writer) = stream.split();
    let mut lines = BufReader::new(reader).lines();
    let mut recipients = Vec::new();
    writer.write_all(b"220 localhost\r\n").await?;

    while let Some(command) = lines.next_line().await? {
        if let Some(address) = command.strip_prefix("RCPT TO:") {
            recipients.push(address.trim_matches(['<', '>']).to_owned());
        }
        if command == "DATA" {
            writer.write_all(b"354 Continue\r\n").await?;
            let mut content = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                content += line.strip_prefix('.').unwrap_or(&line);
                content.push('\n');
            }
            sender.send(ReceivedMail::parse(std::mem::take(&mut recipients), &content))?;
        }
        writer.write_all(b"250 OK\r\n").await?;
    }
    Ok(())
}

pub async fn start_app_with_stopped_mail() -> (TestApp, StoppedSmtpServer) {
    let socket = TcpSocket::new_v4().unwrap();
    socket.bind(SocketAddr::from(([127, 0, 0, 1], 0))).unwrap();

    let app = TestApp::start_with_config(|config| {
        config.smtp_url = Some(format!("smtp://{}", socket.local_addr().unwrap()));
        config.mail_from = Some("Precepta <precepta@example.org>".to_owned());
    })
    .await;
    (app, StoppedSmtpServer(socket))
}

pub async fn start_app_with_mail() -> (TestApp, SmtpServer) {
    let (app, smtp_server) = start_app_with_stopped_mail().await;
    (app, smtp_server.start())
}

pub fn build_forgot_password_request(username: &str) -> TestRequest {
    let body = json!({ "institutionCode": INSTITUTION_CODE, "username": username });
    TestRequest::post("/auth/forgot-password", body)
}

pub async fn request_password_reset(app: &TestApp, username: &str) -> serde_json::Value {
    app.send_signed_out(build_forgot_password_request(username)).await.expect_success()
}

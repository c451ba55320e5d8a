use std::{
    fs,
    process::{Child, Command, ExitStatus},
};

use tempfile::NamedTempFile;

use super::{ApiClient, wait_for_value};

pub fn create_server_command() -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_kerbline-server"));
    command
        .env_clear()
        .envs(std::env::vars().filter(|(name, _)| name.starts_with("PG") || name == "HOME"));
    command
}

/// A running server executable, killed with this value.
pub struct ServerProcess {
    pub client: ApiClient,
    child: Child,
    log_file: NamedTempFile,
}

impl ServerProcess {
    pub async fn start(mut command: Command) -> Self {
        let log_file = NamedTempFile::new().unwrap();
        let create_output = || log_file.as_file().try_clone().unwrap();
        let mut child = command
            .stdout(create_output())
            .stderr(create_output())
            .spawn()
            .unwrap();
        let address = wait_for_value("the server to listen", async || {
            let exit_status = child.try_wait().unwrap();
            let log = fs::read_to_string(&log_file).unwrap();
            assert!(exit_status.is_none(), "the server exited:\n{log}");
            Some(
                log.split_once("listening on http://")?
                    .1
                    .split_once('\n')?
                    .0
                    .parse()
                    .unwrap(),
            )
        })
        .await;
        Self {
            client: ApiClient::new(address),
            child,
            log_file,
        }
    }

    pub fn get_process_id(&self) -> u32 {
        self.child.id()
    }

    pub fn read_log(&self) -> String {
        fs::read_to_string(&self.log_file).unwrap()
    }

    /// Sends SIGTERM and waits for the exit.
    pub async fn terminate(&mut self) -> ExitStatus {
        let script = format!("kill -TERM {}", self.get_process_id());
        assert!(
            Command::new("sh")
                .args(["-c", &script])
                .status()
                .unwrap()
                .success()
        );
        wait_for_value("the server to exit", async || {
            self.child.try_wait().unwrap()
        })
        .await
    }

    /// Ends the process without a shutdown, as a crash does.
    pub fn kill(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.kill();
        if std::thread::panicking() {
            eprintln!("Server log:\n{}", self.read_log());
        }
    }
}

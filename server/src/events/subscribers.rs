use std::{
    collections::HashMap,
    sync::{Mutex, MutexGuard, PoisonError},
};

use tokio::sync::broadcast;
use uuid::Uuid;

use super::ServerMessage;

const CHANNEL_CAPACITY: usize = 32;

type Channels = HashMap<Uuid, broadcast::Sender<ServerMessage>>;

/// One channel for each user who has a socket on this instance.
#[derive(Default)]
pub struct Subscribers {
    channels: Mutex<Channels>,
}

impl Subscribers {
    pub fn subscribe(&self, user_id: Uuid) -> broadcast::Receiver<ServerMessage> {
        self.lock_channels()
            .entry(user_id)
            .or_insert_with(|| broadcast::Sender::new(CHANNEL_CAPACITY))
            .subscribe()
    }

    pub fn unsubscribe(&self, user_id: Uuid, receiver: broadcast::Receiver<ServerMessage>) {
        drop(receiver);
        let mut channels = self.lock_channels();
        if channels
            .get(&user_id)
            .is_some_and(|sender| sender.receiver_count() == 0)
        {
            channels.remove(&user_id);
        }
    }

    pub fn send_to_user(&self, user_id: Uuid, message: ServerMessage) {
        if let Some(sender) = self.lock_channels().get(&user_id) {
            // Fails only if the last socket has just closed.
            let _ = sender.send(message);
        }
    }

    pub fn send_to_all(&self, message: &ServerMessage) {
        for sender in self.lock_channels().values() {
            let _ = sender.send(message.clone());
        }
    }

    fn lock_channels(&self) -> MutexGuard<'_, Channels> {
        self.channels.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

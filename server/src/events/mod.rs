//! Inbox events: published with `NOTIFY`, received by every instance, pushed over WebSocket.

mod messages;
mod notifications;
mod socket;
mod subscribers;

pub use self::{
    messages::{ClientMessage, ServerMessage},
    notifications::{connect_listener, forward_events, publish_event},
    socket::create_routes,
    subscribers::Subscribers,
};

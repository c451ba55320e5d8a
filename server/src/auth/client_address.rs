use std::net::IpAddr;

use axum::http::HeaderMap;
use ipnet::{IpNet, Ipv6Net};

/// One subscriber usually controls a whole IPv6 /64.
const IPV6_CLIENT_PREFIX_LENGTH: u8 = 64;

/// Returns the network that counts as one client.
///
/// Each proxy appends its peer to `X-Forwarded-For`. The list is read from the right and only
/// through trusted proxies, because the client can write anything further left.
pub fn resolve_client_network(
    peer: IpAddr,
    headers: &HeaderMap,
    trusted_proxies: &[IpNet],
) -> IpNet {
    let mut forwarded_addresses = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .rev()
        .map_while(|entry| str::from_utf8(entry).ok()?.trim().parse::<IpAddr>().ok());

    let mut client = peer.to_canonical();
    while trusted_proxies.iter().any(|proxy| proxy.contains(&client))
        && let Some(address) = forwarded_addresses.next()
    {
        client = address.to_canonical();
    }
    match client {
        IpAddr::V4(_) => client.into(),
        IpAddr::V6(address) => Ipv6Net::new_assert(address, IPV6_CLIENT_PREFIX_LENGTH)
            .trunc()
            .into(),
    }
}

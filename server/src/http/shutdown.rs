use tokio::signal::ctrl_c;

/// Resolves on Ctrl-C or SIGTERM. Actix's own handler would cut off open requests on Ctrl-C.
pub async fn wait_for_stop_signal() {
    tokio::select! {
        Ok(()) = ctrl_c() => {}
        Ok(()) = wait_for_termination() => {}
    }
}

#[cfg(unix)]
async fn wait_for_termination() -> std::io::Result<()> {
    use tokio::signal::unix::{SignalKind, signal};

    signal(SignalKind::terminate())?.recv().await;
    Ok(())
}

#[cfg(not(unix))]
async fn wait_for_termination() -> std::io::Result<()> {
    std::future::pending().await
}

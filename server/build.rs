fn main() {
    // `sqlx::migrate!` embeds this directory, which Cargo does not track by itself.
    println!("cargo:rerun-if-changed=migrations");
}

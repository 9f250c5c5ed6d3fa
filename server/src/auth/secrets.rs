//! Random tokens, and codes that people read and type.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use sha2::{Digest, Sha256};

/// Leaves out 0, O, 1, I and L, which are easily confused.
const CODE_ALPHABET: &[u8] = b"23456789ABCDEFGHJKMNPQRSTUVWXYZ";

/// Returns 256 random bits as URL-safe text.
pub fn generate_token() -> String {
    BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>())
}

pub fn generate_code(length: usize) -> String {
    (0..length)
        .map(|_| char::from(CODE_ALPHABET[rand::random_range(0..CODE_ALPHABET.len())]))
        .collect()
}

/// Makes a typed code comparable: case, spaces and hyphens do not count.
pub fn normalize_code(code: &str) -> String {
    code.replace(|character: char| character.is_whitespace() || character == '-', "").to_uppercase()
}

/// For random secrets only. Passwords need the slow hash in `passwords`.
pub fn hash_secret(secret: &str) -> Vec<u8> {
    Sha256::digest(secret).to_vec()
}

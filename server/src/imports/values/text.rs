use itertools::Itertools;
use unicode_normalization::UnicodeNormalization;

use crate::validation::{validate_name, validate_text};

/// Zero-width space, directional marks and byte-order mark, which arrive with pasted text.
const INVISIBLE_CHARACTERS: [char; 4] = ['\u{200b}', '\u{200e}', '\u{200f}', '\u{feff}'];

const MAX_EXCERPT_LENGTH: usize = 60;

/// Removes the differences between cells that look the same.
pub fn clean_cell(text: &str) -> String {
    let text = text.trim().replace("\r\n", "\n");
    // Normalization dominates the time of a large import, and ASCII needs none.
    if text.is_ascii() {
        return text;
    }
    text.replace(INVISIBLE_CHARACTERS, "").trim().nfc().collect()
}

/// Reduces text to lower-case letters and digits without accents, for comparison.
pub fn fold_text(text: &str) -> String {
    text.nfkd()
        .filter(|character| character.is_alphanumeric())
        .flat_map(char::to_lowercase)
        .collect()
}

/// Undoes the typographic quotes and dashes that phones and word processors substitute.
pub fn normalize_punctuation(text: &str) -> String {
    text.replace(['‘', '’'], "'").replace(['“', '”'], "\"").replace(['–', '—'], "-")
}

/// Returns a key that the spellings of one title share.
pub fn build_title_key(title: &str) -> String {
    normalize_punctuation(title).to_lowercase()
}

pub fn truncate_text(text: &str) -> String {
    match text.char_indices().nth(MAX_EXCERPT_LENGTH) {
        Some((offset, _)) => format!("{}…", &text[..offset]),
        None => text.to_owned(),
    }
}

/// Quotes a cell in a message.
pub fn quote_text(text: &str) -> String {
    format!("“{}”", truncate_text(text))
}

/// Parses a name or title, as one line.
pub fn parse_name(text: &str) -> Result<String, String> {
    let name = text.split_whitespace().join(" ");
    validate_name(&name, &()).map_err(|error| error.to_string())?;
    if name.contains(char::is_control) {
        return Err("Remove the hidden control characters".to_owned());
    }
    Ok(name)
}

pub fn parse_free_text(text: &str) -> Result<String, String> {
    validate_text(text, &()).map_err(|error| error.to_string())?;
    Ok(text.to_owned())
}

/// Accepts any number format of a whole number, except "1.000" and "1,000", which are ambiguous.
pub fn parse_integer(text: &str) -> Option<i32> {
    let text = text.nfkc().collect::<String>().replace(',', ".");
    let number: f64 = text.parse().ok()?;
    (number.fract() == 0.0 && !text.ends_with(".000")).then_some(number as i32)
}

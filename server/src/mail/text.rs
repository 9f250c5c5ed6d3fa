use itertools::Itertools;

/// Removes line breaks, so that a name or title cannot add lines of its own to a mail.
pub fn collapse_whitespace(text: &str) -> String {
    text.split_whitespace().join(" ")
}

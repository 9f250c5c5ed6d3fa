use itertools::Itertools;

const MAX_LISTED_ITEM_COUNT: usize = 15;

/// Removes line breaks, so that a name or title cannot add lines of its own to a mail.
pub fn collapse_whitespace(text: &str) -> String {
    text.split_whitespace().join(" ")
}

/// Formats `items` as a list under `heading`.
pub fn format_section(heading: &str, items: &[String]) -> String {
    let mut lines = items
        .iter()
        .take(MAX_LISTED_ITEM_COUNT)
        .map(|item| format!("- {}", collapse_whitespace(item)))
        .collect_vec();
    if items.len() > MAX_LISTED_ITEM_COUNT {
        lines.push(format!("- and {} more", items.len() - MAX_LISTED_ITEM_COUNT));
    }
    format!("{}\n{}", collapse_whitespace(heading), lines.join("\n"))
}

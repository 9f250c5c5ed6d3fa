//! People's names, as "Ana Rivera", "Rivera, Ana" or "Rivera, Ana, MD".

use itertools::Itertools;

use super::text::{fold_text, parse_name};

const TITLES: [&str; 2] = ["dr", "prof"];

/// Compared with case, so that the given name "Do" is not read as the degree.
const NAME_SUFFIXES: [&str; 11] =
    ["MD", "DO", "RN", "NP", "PhD", "PharmD", "MBChB", "MSc", "MEd", "Jr", "Sr"];

/// Returns the name with the given name first, and its degrees and suffixes.
fn split_name(text: &str) -> (String, Vec<&str>) {
    let mut parts = text.split(',').map(str::trim).filter(|part| !part.is_empty());
    let first_part = parts.next().unwrap_or_default();
    let is_mixed_case = first_part.contains(char::is_lowercase);
    let is_suffix = |word: &str| {
        let is_acronym = word.len() > 1 && word.bytes().all(|byte| byte.is_ascii_uppercase());
        NAME_SUFFIXES.contains(&word) || (is_mixed_case && is_acronym)
    };
    let (suffixes, other_parts): (Vec<_>, Vec<_>) =
        parts.partition(|part| part.replace(['.', '-'], "").split([' ', '/']).all(is_suffix));

    match other_parts[..] {
        [] if first_part.contains(' ') => (first_part.to_owned(), suffixes),
        [given_name] => (format!("{given_name} {first_part}"), suffixes),
        _ => (text.to_owned(), Vec::new()),
    }
}

pub fn parse_display_name(text: &str) -> Result<String, String> {
    let (name, suffixes) = split_name(text);
    parse_name(&[name.as_str()].into_iter().chain(suffixes).join(", "))
}

/// Returns a key that the spellings of one name share.
pub fn build_name_key(text: &str) -> String {
    let (name, _) = split_name(text);
    name.split_whitespace()
        .map(fold_text)
        .skip_while(|word| TITLES.contains(&word.as_str()))
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn puts_the_given_name_first_and_the_degree_last() {
        let cases = [
            ("Rivera,  Ana", "Ana Rivera"),
            ("Maya Chen, M.D.", "Maya Chen, M.D."),
            ("Chen, Maya, MD PhD", "Maya Chen, MD PhD"),
            ("Maya Chen, FRCPC", "Maya Chen, FRCPC"),
            ("Rivera, Ana, chief", "Rivera, Ana, chief"),
            ("Nguyen, Do", "Do Nguyen"),
        ];

        for (text, expected) in cases {
            assert_eq!(parse_display_name(text).unwrap(), expected);
        }
    }

    #[test]
    fn gives_the_spellings_of_a_name_one_key() {
        assert_eq!(build_name_key("MUNOZ, JOSE"), build_name_key("Dr. José Muñoz, MD"));
    }
}

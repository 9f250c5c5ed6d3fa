//! Computes milestone figures from the answers of completed evaluations.

use std::collections::{BTreeMap, HashMap};

use itertools::Itertools;
use uuid::Uuid;

use super::models::{CompetencyLevels, MilestonePeriod, MilestoneRating};
use super::periods::ReviewPeriod;
use super::subcompetencies::Subcompetency;
use crate::numbers::compute_mean;
use crate::templates::answers::BELOW_LEVEL_1_ANSWER;
use crate::templates::questions::Answer;

const MAX_ABBREVIATION_LENGTH: usize = 4;

/// A completed self-assessment or faculty evaluation with at least one milestone answer.
pub struct RatedEvaluation {
    pub id: Uuid,
    pub period: ReviewPeriod,
    pub is_self_assessment: bool,
    pub is_anonymous: bool,
    pub answers_by_subcompetency: HashMap<Uuid, Vec<Answer>>,
}

impl RatedEvaluation {
    fn get_answers(&self, subcompetency_id: Uuid) -> &[Answer] {
        self.answers_by_subcompetency.get(&subcompetency_id).map_or(&[], Vec::as_slice)
    }
}

/// `subcompetencies` are grouped by competency, and `evaluations` are in order of submission.
pub fn compute_periods(
    subcompetencies: &[Subcompetency],
    evaluations: &[RatedEvaluation],
    current_period: ReviewPeriod,
) -> Vec<MilestonePeriod> {
    let mut evaluations_by_period = BTreeMap::from([(current_period, Vec::new())]);
    for evaluation in evaluations {
        evaluations_by_period.entry(evaluation.period).or_default().push(evaluation);
    }

    evaluations_by_period
        .into_iter()
        .rev()
        .map(|(period, evaluations)| compute_period(period, subcompetencies, evaluations))
        .collect()
}

fn compute_period(
    period: ReviewPeriod,
    subcompetencies: &[Subcompetency],
    evaluations: Vec<&RatedEvaluation>,
) -> MilestonePeriod {
    let (self_assessments, faculty_evaluations): (Vec<_>, Vec<_>) =
        evaluations.into_iter().partition(|evaluation| evaluation.is_self_assessment);
    let self_assessment = self_assessments.last().copied();

    let ratings = subcompetencies
        .iter()
        .map(|subcompetency| {
            compute_rating(subcompetency.id, self_assessment, &faculty_evaluations)
        })
        .collect_vec();
    let competencies = subcompetencies
        .chunk_by(|first, second| {
            first.competency.to_lowercase() == second.competency.to_lowercase()
        })
        .map(|members| compute_competency_levels(members, &ratings))
        .collect();

    MilestonePeriod {
        start_date: period.start_date,
        end_date: period.end_date,
        self_assessment_id: self_assessment.map(|evaluation| evaluation.id),
        has_anonymous_ratings: faculty_evaluations.iter().any(|evaluation| evaluation.is_anonymous),
        competencies,
        ratings,
    }
}

fn compute_rating(
    subcompetency_id: Uuid,
    self_assessment: Option<&RatedEvaluation>,
    faculty_evaluations: &[&RatedEvaluation],
) -> MilestoneRating {
    let self_answers =
        self_assessment.into_iter().flat_map(|evaluation| evaluation.get_answers(subcompetency_id));
    let faculty_answers =
        faculty_evaluations.iter().flat_map(|evaluation| evaluation.get_answers(subcompetency_id));
    let faculty_levels = faculty_answers.clone().filter_map(Answer::as_number).collect_vec();

    MilestoneRating {
        subcompetency_id,
        self_level: compute_mean(self_answers.filter_map(Answer::as_number)),
        faculty_rating_count: faculty_levels.len(),
        faculty_level: compute_mean(faculty_levels),
        below_level_1_count: faculty_answers
            .filter(|answer| answer.as_text() == Some(BELOW_LEVEL_1_ANSWER))
            .count(),
    }
}

/// `members` are the subcompetencies of one competency, and never empty.
fn compute_competency_levels(
    members: &[Subcompetency],
    ratings: &[MilestoneRating],
) -> CompetencyLevels {
    let name = members[0].competency.clone();
    let codes = members.iter().map(|member| member.code.as_str()).collect_vec();
    let subcompetency_ids = members.iter().map(|member| member.id).collect_vec();
    let ratings = ratings
        .iter()
        .filter(|rating| subcompetency_ids.contains(&rating.subcompetency_id))
        .collect_vec();

    CompetencyLevels {
        abbreviation: abbreviate_competency(&name, &codes),
        name,
        subcompetency_ids,
        self_level: compute_mean(ratings.iter().filter_map(|rating| rating.self_level)),
        faculty_level: compute_mean(ratings.iter().filter_map(|rating| rating.faculty_level)),
    }
}

/// Returns the letters with which all `codes` start, or else the initials of `name`.
fn abbreviate_competency(name: &str, codes: &[&str]) -> String {
    let letters = codes
        .iter()
        .map(|code| code.chars().take_while(|letter| letter.is_alphabetic()).collect_vec())
        .all_equal_value()
        .ok()
        .filter(|prefix| !prefix.is_empty())
        .unwrap_or_else(|| name.split([' ', '-']).filter_map(|word| word.chars().next()).collect());

    letters.into_iter().take(MAX_ABBREVIATION_LENGTH).flat_map(char::to_uppercase).collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn abbreviates_a_competency_to_the_prefix_of_its_codes() {
        assert_eq!(abbreviate_competency("Professionalism", &["PROF1", "PROF-2"]), "PROF");
    }

    #[test]
    fn abbreviates_a_competency_with_numeric_codes_to_its_initials() {
        assert_eq!(abbreviate_competency("Systems-based practice", &["3.1", "3.2"]), "SBP");
    }
}

use super::models::QuizAttemptSummary;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::templates::questions::{Answer, Answers, Question};

const MAX_SCORE: f64 = 100.0;

/// On their own attempt, an administrator has only a learner's rights.
pub fn can_administer(user: &CurrentUser, attempt: &QuizAttemptSummary) -> bool {
    user.get_administered_program_id() == Some(attempt.program_id) && attempt.user_id != user.id
}

pub fn validate_unsubmitted(attempt: &QuizAttemptSummary) -> ApiResult<()> {
    match attempt.submitted_at {
        Some(submitted_at) => Err(ApiError::new(
            ErrorCode::RecordLocked,
            "This quiz has already been submitted",
            format!("quiz attempt {} was submitted at {submitted_at}", attempt.id),
        )),
        None => Ok(()),
    }
}

/// An unanswered question counts as wrong. Every quiz has at least one scored question.
pub fn compute_score(questions: &[Question], answers: &Answers) -> f64 {
    let scored_count =
        questions.iter().filter(|question| question.correct_option.is_some()).count();
    let correct_count = questions.iter().filter(|question| is_correct(question, answers)).count();
    MAX_SCORE * correct_count as f64 / scored_count as f64
}

pub fn is_correct(question: &Question, answers: &Answers) -> bool {
    let chosen_index = answers.get(&question.id).and_then(Answer::as_number);
    question.correct_option.is_some_and(|correct_index| chosen_index == Some(correct_index as f64))
}

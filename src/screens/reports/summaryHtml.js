// The trainee summary as a printable page. Text enters it only through `renderText`.
import dayjs from 'dayjs';
import escapeHtml from 'escape-html';

import {
  describeAttendance,
  describeDutyTotals,
  describeTrainee,
  listHeadlineFigures,
  listRatedSubcompetencies,
} from './summaryFigures';
import { LIGHT_TOKENS } from '../../constants/designTokens';
import { feedbackStrings } from '../../i18n/feedback';
import { summaryStrings as strings } from '../../i18n/reports';
import { hasThreshold } from '../../utils/competency';
import { formatPercentage, joinDetails } from '../../utils/text';
import { formatAnswerCounts, formatMean } from '../feedback/questionResults';
import { describeRatingCounts, formatLevel, formatPeriod } from '../milestones/milestoneFigures';

const { colors, tones } = LIGHT_TOKENS;

const STYLESHEET = `
  @page { margin: 16mm; }
  body { margin: 0; font: 10pt/1.4 -apple-system, Roboto, sans-serif; color: ${colors.textPrimary}; overflow-wrap: anywhere; }
  header { padding-bottom: 8pt; border-bottom: 2pt solid ${colors.brand}; }
  h1 { margin: 0; font-size: 22pt; }
  h2 { margin: 16pt 0 4pt; font-size: 13pt; color: ${tones.accent.text}; break-after: avoid; }
  h3 { margin: 8pt 0 2pt; font-size: 10pt; break-after: avoid; }
  p { margin: 2pt 0; white-space: pre-wrap; }
  small, th { font-size: 9pt; color: ${colors.textMuted}; }
  table { width: 100%; margin-bottom: 8pt; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 3pt 8pt 3pt 0; border-bottom: 0.5pt solid ${colors.divider}; text-align: left; vertical-align: top; }
  th { border-bottom-color: ${colors.controlBorder}; }
  th:first-child { width: 46%; }
  th:nth-child(n + 3), td:nth-child(n + 3) { width: 14%; padding-right: 0; text-align: right; }
  tr, blockquote, footer { break-inside: avoid; }
  blockquote { margin: 6pt 0; padding-left: 8pt; border-left: 2pt solid ${colors.divider}; }
  .columns { display: flex; gap: 10pt; margin: 12pt 0; }
  .columns > * { flex: 1; }
  figure { margin: 0; padding: 6pt 10pt; border: 1pt solid ${colors.divider}; border-radius: 8pt; }
  figure strong { display: block; font-size: 17pt; }
  footer span { margin-top: 36pt; border-top: 0.5pt solid; }
`;

const formatFullDate = (value) => dayjs(value).format('MMM D, YYYY');

function renderText(tag, text) {
  return `<${tag}>${escapeHtml(String(text))}</${tag}>`;
}

function renderRow(cellTag, cells) {
  return `<tr>${cells.map((cell) => renderText(cellTag, cell)).join('')}</tr>`;
}

function renderTable(headings, rows) {
  if (rows.length === 0) return '';
  const body = rows.map((cells) => renderRow('td', cells)).join('');
  return `<table><thead>${renderRow('th', headings)}</thead><tbody>${body}</tbody></table>`;
}

function renderSection(title, content, emptyMessage) {
  return renderText('h2', title) + (content || renderText('p', emptyMessage));
}

function renderQuote(text, attribution = '') {
  return `<blockquote>${renderText('p', text)}${renderText('small', attribution)}</blockquote>`;
}

function renderFigure({ label, value }) {
  return `<figure>${renderText('strong', value)}${renderText('small', label)}</figure>`;
}

function renderMilestones(summary) {
  return renderTable(
    [strings.subcompetency, strings.ratingCount, strings.self, strings.faculty],
    listRatedSubcompetencies(summary).map((rated) => [
      joinDetails(rated.code, rated.title),
      describeRatingCounts(rated),
      formatLevel(rated.selfLevel),
      formatLevel(rated.facultyLevel),
    ]),
  );
}

function renderTemplateResults({ title, evaluationCount, questions }) {
  const table = renderTable(
    [strings.question, strings.answers, strings.mean],
    questions
      .filter((question) => question.answerCounts.length > 0)
      .map((question) => [question.text, formatAnswerCounts(question), formatMean(question)]),
  );
  const quotes = questions.flatMap(({ text, comments }) =>
    comments.map((comment) => renderQuote(comment, text)),
  );
  return (
    renderText('h3', joinDetails(title, feedbackStrings.formatEvaluationCount(evaluationCount))) +
    table +
    quotes.join('')
  );
}

function renderComment({ text, evaluatorName, title, question, observedOn }) {
  return renderQuote(text, joinDetails(evaluatorName, formatFullDate(observedOn), title, question));
}

function listProcedureCells(report) {
  const cells = [report.procedureType, report.verifiedCountsByRole.performed];
  if (!hasThreshold(report)) return [...cells, strings.noValue, strings.noValue];
  return [...cells, report.requiredCount, report.isThresholdMet ? strings.met : strings.notMet];
}

function renderProcedures(procedures) {
  return renderTable(
    [strings.procedure, strings.verifiedPerformed, strings.required, strings.threshold],
    procedures.map(listProcedureCells),
  );
}

function renderDutyHours({ dutyTotals, violations }) {
  const table = renderTable(
    [strings.violation, strings.firstDay, strings.review],
    violations.map(({ detail, explanation, periodStart, reviewed }) => [
      joinDetails(detail, explanation),
      formatFullDate(periodStart),
      reviewed ? strings.reviewed : strings.open,
    ]),
  );
  return renderText('p', describeDutyTotals(dutyTotals)) + table;
}

function renderQuizzes(quizzes) {
  return renderTable(
    [strings.quiz, strings.takenOn, strings.score],
    quizzes.map(({ title, submittedAt, score }) => [
      title,
      formatFullDate(submittedAt),
      formatPercentage(score),
    ]),
  );
}

export function renderSummaryHtml(summary) {
  const { trainee, period, scores, comments, anonymousSummaries } = summary;
  const title = joinDetails(strings.title, formatPeriod(period.startDate));
  const anonymousResults = anonymousSummaries.map(renderTemplateResults).join('');

  return `<!doctype html>
    <html lang="en">
      <head><meta charset="utf-8">${renderText('title', title)}<style>${STYLESHEET}</style></head>
      <body>
        <header>
          ${renderText('small', title)}
          ${renderText('h1', trainee.displayName)}
          ${renderText('p', describeTrainee(trainee))}
        </header>
        <div class="columns">${listHeadlineFigures(summary).map(renderFigure).join('')}</div>
        ${renderSection(strings.milestones, renderMilestones(summary), strings.noMilestones)}
        ${renderSection(strings.scores, scores.map(renderTemplateResults).join(''), strings.noScores)}
        ${renderSection(strings.comments, comments.map(renderComment).join(''), strings.noComments)}
        ${anonymousResults && renderSection(strings.anonymous, anonymousResults)}
        ${renderSection(strings.procedures, renderProcedures(summary.procedures), strings.noProcedures)}
        ${renderSection(strings.dutyHours, renderDutyHours(summary))}
        ${renderSection(strings.conferences, renderText('p', describeAttendance(summary.attendance)))}
        ${renderSection(strings.quizzes, renderQuizzes(summary.quizzes), strings.noQuizzes)}
        <footer>
          <div class="columns">${strings.signatureLines.map((label) => renderText('span', label)).join('')}</div>
          ${renderText('small', strings.formatCreated(formatFullDate()))}
        </footer>
      </body>
    </html>`;
}

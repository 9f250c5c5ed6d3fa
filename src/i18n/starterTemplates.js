import { SCALE_PRESETS } from './templates';

const { agreement, frequency, quality, supervision } = SCALE_PRESETS;

const buildScale = (text, preset) => ({
  type: 'scale',
  text,
  options: preset.labels,
  required: true,
});
const buildYesNo = (text) => ({ type: 'yesno', text, required: true });
const buildComment = (text) => ({ type: 'text', text, required: false });

/** The ready-made forms that a new template can start from, by id. */
export const STARTER_TEMPLATES = {
  rotation: {
    name: 'End of rotation',
    kind: 'evaluation',
    requiresSubjectSignature: true,
    questions: [
      buildScale('Gathers the facts that matter from the history and exam', frequency),
      buildScale('Proposes a sound plan and explains the reasoning', frequency),
      buildScale('Asks for help at the right time', frequency),
      buildScale('Speaks clearly and kindly with patients and families', frequency),
      buildScale('Follows through on tasks', frequency),
      buildYesNo('Did you discuss this feedback in person?'),
      buildComment('What should they keep doing?'),
      buildComment('What should they work on next?'),
    ],
  },
  procedure: {
    name: 'Observed procedure',
    kind: 'focused',
    isOnDemand: true,
    questions: [
      buildScale('How much supervision was needed?', supervision),
      buildScale('Preparation and consent', quality),
      buildScale('Technique', quality),
      buildComment('One thing to work on next time'),
    ],
  },
  teamwork: {
    name: 'Feedback from the care team',
    kind: 'evaluation',
    questions: [
      buildScale('Responds promptly when called', frequency),
      buildScale('Listens to my concerns about a patient', frequency),
      buildScale('Treats patients and colleagues with respect', frequency),
      buildComment('Anything else we should know?'),
    ],
  },
  teaching: {
    name: 'Clinical teaching',
    kind: 'evaluation',
    isAnonymous: true,
    questions: [
      buildScale('Explains the thinking behind decisions', frequency),
      buildScale('Gives specific, useful feedback', frequency),
      buildScale('Is easy to reach when I need help', frequency),
      buildScale('Makes it safe to say “I don’t know”', frequency),
      buildComment('What would make their teaching better?'),
    ],
  },
  reflection: {
    name: 'Six-month reflection',
    kind: 'self',
    questions: [
      buildComment('What are you most proud of from the last six months?'),
      buildComment('What are your goals for the next six?'),
      buildComment('What support would help?'),
    ],
  },
  conference: {
    name: 'Conference feedback',
    kind: 'cme',
    questions: [
      buildScale('The session met its stated objectives', agreement),
      buildScale('The content is relevant to my practice', agreement),
      buildYesNo('Was the session free of commercial bias?'),
      buildComment('What will you do differently?'),
    ],
  },
};

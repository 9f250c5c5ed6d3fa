// By competency: code, title, and the descriptions of levels 1 to 5. The wording is our own.
const SUBCOMPETENCIES = {
  'Patient care': [
    [
      'PC1',
      'History',
      [
        'Works through a checklist and gets the main facts',
        'Shapes the questions around a common complaint',
        'Gets a focused story from a complex patient, and seeks other sources',
        'Draws out sensitive or subtle details that change the plan',
        'Coaches others at the bedside',
      ],
    ],
    [
      'PC2',
      'Physical exam',
      [
        'Completes a routine head-to-toe exam',
        'Picks the maneuvers that fit a common complaint',
        'Finds and interprets abnormal signs',
        'Notices subtle signs and weighs how reliable they are',
        'Is the person colleagues ask to confirm a finding',
      ],
    ],
    [
      'PC3',
      'Clinical reasoning',
      [
        'Lists the findings and needs help to connect them',
        'Ranks the likely causes of a common problem',
        'Revises the diagnosis as results come in',
        'Reasons well when the picture is atypical or incomplete',
        'Helps the team see its own diagnostic errors',
      ],
    ],
    [
      'PC4',
      'Procedural skill',
      [
        'Knows the steps and needs hands-on help',
        'Completes a routine procedure with verbal guidance',
        'Completes a routine procedure with a supervisor nearby',
        'Handles difficult anatomy and complications',
        'Supervises and teaches the procedure',
      ],
    ],
  ],
  'Medical knowledge': [
    [
      'MK1',
      'Applied knowledge',
      [
        'Recalls the basics of common conditions',
        'Explains why a first-line treatment works',
        'Adjusts treatment for other illnesses and drugs',
        'Applies detailed knowledge to rare or overlapping conditions',
        'Is a reference for the department in an area',
      ],
    ],
    [
      'MK2',
      'Choosing tests',
      [
        'Orders the usual panel for a complaint',
        'Says what each test is meant to answer',
        'Reads a result in light of how likely the disease was',
        'Leaves out tests that would not change care',
        'Improves how the service uses tests',
      ],
    ],
  ],
  'Systems-based practice': [
    [
      'SBP1',
      'Safe handovers',
      [
        'Passes on the list of tasks',
        'Uses a structured handover for stable patients',
        'Says what could go wrong and what to do then',
        'Arranges safe transfers between teams and settings',
        'Redesigns a handover process and measures the effect',
      ],
    ],
    [
      'SBP2',
      'Patient safety',
      [
        'Knows how to report an incident',
        'Reports near misses without being asked',
        'Takes part in reviewing what went wrong',
        'Tells a patient about an error and follows it up',
        'Leads a change that prevents harm',
      ],
    ],
  ],
  'Practice-based learning': [
    [
      'PBLI1',
      'Use of evidence',
      [
        'Looks things up when told to',
        'Turns a doubt into a question and finds an answer',
        'Judges whether a study applies to this patient',
        'Decides soundly when the studies disagree',
        'Writes guidance that others use',
      ],
    ],
    [
      'PBLI2',
      'Acting on feedback',
      [
        'Listens to feedback',
        'Asks for feedback and sets a goal',
        'Changes a habit in response, and keeps the change',
        'Tracks own results and adjusts unprompted',
        'Helps peers plan their own growth',
      ],
    ],
  ],
  Professionalism: [
    [
      'PROF1',
      'Reliability',
      [
        'Finishes tasks after reminders',
        'Finishes routine work on time',
        'Keeps commitments on a heavy day, or says early that help is needed',
        'Catches what the team would otherwise drop',
        'Sets up ways of working that make others reliable',
      ],
    ],
  ],
  Communication: [
    [
      'ICS1',
      'Talking with patients and families',
      [
        'Is courteous and introduces the team',
        'Explains in plain words and checks understanding',
        'Gives bad news clearly and kindly',
        'Reaches a shared decision when a family disagrees',
        'Is asked to lead the hardest conversations',
      ],
    ],
    [
      'ICS2',
      'Working with the team',
      [
        'Answers calls politely',
        'Asks a consultant a clear question',
        'Keeps nurses and therapists in step with the plan',
        'Settles conflicting advice between services',
        'Builds a team in which everyone speaks up',
      ],
    ],
  ],
};

async function seedSubcompetencies({ coordinator }) {
  const subcompetenciesByCode = {};

  for (const [competency, members] of Object.entries(SUBCOMPETENCIES)) {
    for (const [code, title, levelDescriptions] of members) {
      subcompetenciesByCode[code] = await coordinator.api.post('/admin/subcompetencies', {
        code,
        title,
        competency,
        levelDescriptions,
      });
    }
  }
  return { subcompetenciesByCode };
}

module.exports = { seedSubcompetencies };

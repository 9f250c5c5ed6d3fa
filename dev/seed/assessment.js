async function seedAssessment() {}

module.exports = { seedAssessment };

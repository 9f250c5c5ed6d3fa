async function seedFeedback() {}

module.exports = { seedFeedback };

async function seedDocuments() {}

module.exports = { seedDocuments };

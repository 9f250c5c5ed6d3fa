async function seedMessages() {}

module.exports = { seedMessages };

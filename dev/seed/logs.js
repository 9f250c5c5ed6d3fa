async function seedLogs() {}

module.exports = { seedLogs };

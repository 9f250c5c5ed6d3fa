async function seedDutyHours() {}

module.exports = { seedDutyHours };

async function seedSchedules() {}

module.exports = { seedSchedules };

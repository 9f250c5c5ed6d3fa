async function seedSubcompetencies() {}

module.exports = { seedSubcompetencies };

const fs = require('node:fs');
const path = require('node:path');

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

/** Returns every scenario, with its file's name as the prefix of its own. */
function loadScenarios() {
  return fs.readdirSync(SCENARIO_DIRECTORY).flatMap((fileName) => {
    const featureName = path.basename(fileName, '.js');
    const featureScenarios = require(path.join(SCENARIO_DIRECTORY, fileName));
    return featureScenarios.map((scenario) => ({
      ...scenario,
      featureName,
      name: `${featureName}-${scenario.name}`,
    }));
  });
}

module.exports = { loadScenarios };

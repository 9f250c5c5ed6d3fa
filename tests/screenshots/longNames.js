const { isDataUrl } = require('./networkStates');

const LONG_NAMES = {
  'Ana Rivera': 'Maria-Guadalupe Montgomery de la Cruz-Featherstone',
  'Dr. Omar Haddad': 'Dr. Bartholomew Abdelrahman Whitfield Papadopoulos',
  'Central line': 'Ultrasound-guided internal jugular central venous catheter',
  'Grand Rounds': 'Combined Medicine, Surgery and Critical Care Grand Rounds',
  'Auditorium B': 'Margaret and Theodore Lindqvist Auditorium, East Pavilion',
  'Medical ICU': 'Heart, lung and liver transplant intensive care unit',
};
const SEEDED_NAME_PATTERN = new RegExp(Object.keys(LONG_NAMES).join('|'), 'g');

/** Replaces some seeded names with long ones in the server's responses, documents aside. */
function lengthenNames(page, server) {
  return page.route(
    (url) => isDataUrl(server, url) && !url.pathname.endsWith('/content'),
    async (route) => {
      const response = await route.fetch();
      const body = (await response.text()).replace(SEEDED_NAME_PATTERN, (name) => LONG_NAMES[name]);
      await route.fulfill({ response, body });
    },
  );
}

module.exports = { lengthenNames };

const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' };

/** Raises AsyncStorage's Android database cap from 6 MB, which holds about 15,000 entries. */
module.exports = function withDatabaseSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter(({ key }) => key !== PROPERTY.key),
      PROPERTY,
    ];
    return modConfig;
  });
};

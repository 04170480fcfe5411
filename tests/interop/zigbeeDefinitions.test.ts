import { loadConverterDefinitions } from '../../dev/sampleBroker/zigbee/converterDefinitions';
import { getControlModel } from '../../src/services/zigbee2mqtt/controlModel';

const definitions = loadConverterDefinitions();

const listControls = (definition) => getControlModel(definition).sections.flatMap(({ controls }) => controls);

/** Returns the properties of a state payload, which are those of the exposes outside composites. */
function listExposedProperties(exposes) {
  return exposes.flatMap(({ property, features }) => property ?? listExposedProperties(features));
}

test('builds exactly one control for each property of every definition', () => {
  const mismatchedModels = definitions
    .filter((definition) => {
      const expectedProperties = [...new Set(listExposedProperties(definition.exposes))].sort();
      const properties = listControls(definition).map(({ property }) => property);
      return properties.sort().join() !== expectedProperties.join();
    })
    .map(({ model }) => model);

  expect(mismatchedModels).toEqual([]);
});

// docs/zigbee2mqtt.md quotes these figures.
test('gives a typed control to the documented share of exposes', () => {
  const controls = definitions.flatMap(listControls);

  expect({
    definitionCount: definitions.length,
    propertyCount: controls.length,
    rawCount: controls.filter(({ kind }) => kind === 'raw').length,
  }).toEqual({ definitionCount: 4_739, propertyCount: 37_693, rawCount: 78 });
});

// The unit choices of a calculator. Feet or metres is remembered for all calculators.
import { useState } from 'react';
import { useDeps } from '../../../contexts/DepsContext';
import { updatePreferences, usePreferences } from '../../../hooks/usePreferences';

/** Returns `{ units, setFieldUnit(field, unitKey), setUnitSystem(system) }`. */
export default function useCalculatorUnits(initialUnits) {
  const deps = useDeps();
  const preferredSystem = usePreferences((preferences) => preferences.unitSystem);
  const [units, setUnits] = useState({ system: preferredSystem, ...initialUnits });
  return {
    units,
    setFieldUnit: (field, unitKey) => setUnits({ ...units, [field.name]: unitKey }),
    setUnitSystem(system) {
      setUnits({ ...units, system });
      return updatePreferences(deps, { unitSystem: system });
    },
  };
}

/** Says what saving does to the default of template's vehicle type. A new template has no id. */
export default function describeDefault(template, defaultTemplates) {
  const otherDefault = defaultTemplates.find(
    ({ id, vehicle_type }) => vehicle_type === template.vehicle_type && id !== template.id,
  );
  const scope = template.vehicle_type ? 'this vehicle type' : 'vehicle types without their own';

  if (template.is_default) {
    return otherDefault
      ? `Replaces “${otherDefault.name}” as the default for ${scope}.`
      : `Drivers get it as the default for ${scope}.`;
  }
  return otherDefault
    ? `“${otherDefault.name}” stays the default for ${scope}.`
    : `No template is set as the default for ${scope}.`;
}

import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { faker } from '@faker-js/faker/locale/en_US';
import { DEFECT_STATUS, ITEM_RESULT, PHOTO_LONG_EDGE_PIXELS } from '@rigwalk/common';
import { subMinutes } from 'date-fns';
import sharp from 'sharp';

const INSPECTION_DURATION_MINUTES = { min: 6, max: 10 };

function buildAnswer(item, { defectScenario, openDefects }) {
  if (item.label === defectScenario?.itemLabel) {
    return {
      result: ITEM_RESULT.DEFECT,
      note: defectScenario.note,
      has_photo: Boolean(defectScenario.photoFileName),
    };
  }
  const openDefect = openDefects.find((defect) => defect.item_label === item.label);
  if (openDefect) {
    return {
      result: ITEM_RESULT.DEFECT,
      note: openDefect.note,
      duplicate_of_defect_id: openDefect.id,
    };
  }
  return { result: ITEM_RESULT.PASS };
}

function buildSubmission(report, { member, vehicle, template, defects }) {
  const { defectScenario, fields, signedAt } = report;
  const openDefects = defects.filter((defect) => defect.status === DEFECT_STATUS.OPEN);
  const resolvedDefects = defects.filter((defect) => defect.status === DEFECT_STATUS.RESOLVED);
  const requiredItems = template.items.filter((item) => item.required);

  return {
    ...fields,
    id: randomUUID(),
    driver_member_id: member.id,
    vehicle_id: vehicle.id,
    template_id: template.id,
    template_version: template.version,
    item_results: requiredItems.map((item) => ({
      id: randomUUID(),
      template_item_id: item.id,
      ...buildAnswer(item, { defectScenario, openDefects }),
    })),
    acknowledged_defect_ids: resolvedDefects.map((defect) => defect.id),
    signature_name: member.display_name,
    signature_confirmed: true,
    started_at: subMinutes(signedAt, faker.number.int(INSPECTION_DURATION_MINUTES)),
    submitted_at: signedAt,
  };
}

async function renderPhoto(svgFileName) {
  const svgPath = fileURLToPath(new URL(`photos/${svgFileName}`, import.meta.url));
  const jpegBytes = await sharp(svgPath).resize(PHOTO_LONG_EDGE_PIXELS).jpeg().toBuffer();
  return new File([jpegBytes], 'photo.jpg', { type: 'image/jpeg' });
}

async function completeDefectScenario(scenario, { inspection, driverClient, adminClient }) {
  const itemResult = inspection.item_results.find((item) => item.item_label === scenario.itemLabel);

  if (scenario.photoFileName) {
    const formData = new FormData();
    formData.append('item_result_id', itemResult.id);
    formData.append('photo', await renderPhoto(scenario.photoFileName));
    await driverClient.post(`/inspections/${inspection.id}/photos`, formData);
  }
  if (scenario.resolution) {
    await adminClient.post(`/inspections/${inspection.id}/resolve`, {
      ...scenario.resolution,
      item_result_id: itemResult.id,
      signature_name: adminClient.member.display_name,
      signature_confirmed: true,
    });
  }
}

/** Submits one result of planReports, with its photo and resolution, and returns the inspection. */
export default async function submitPlannedReport(
  report,
  { vehicle, template, driverClient, adminClient },
) {
  const { items: defects } = await driverClient.get(`/defects?vehicle=${vehicle.id}`);
  const inspection = await driverClient.post(
    '/inspections',
    buildSubmission(report, { member: driverClient.member, vehicle, template, defects }),
  );
  if (report.defectScenario) {
    await completeDefectScenario(report.defectScenario, { inspection, driverClient, adminClient });
  }
  return inspection;
}

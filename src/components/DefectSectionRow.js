import IconRow from './IconRow';

/** A checklist can have one label, such as "Tires", in several sections. */
export default function DefectSectionRow({ defect }) {
  return <IconRow icon="checklist" text={defect.section} />;
}

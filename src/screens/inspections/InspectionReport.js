import { DEFECT_STATUS, ITEM_RESULT } from '@rigwalk/common';
import { SectionList, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import PreviousDefectCard from '../../components/PreviousDefectCard';
import SectionTitle from '../../components/SectionTitle';
import { SPACING_TOKENS } from '../../constants/theme';
import DriverSignatureCard from './DriverSignatureCard';
import groupBySection from './groupBySection';
import ItemResultRow from './ItemResultRow';
import ReportedDefectCard from './ReportedDefectCard';
import ReviewCard from './ReviewCard';

// Enough for a standard checklist. SectionList also counts two cells for each section.
const INITIAL_CELL_COUNT = 30;

function createDefectSection(inspection, isOnServer) {
  return {
    key: 'defects',
    title: `Defects (${inspection.defect_count})`,
    data: inspection.item_results.filter(({ result }) => result === ITEM_RESULT.DEFECT),
    renderItem: ({ item }) => (
      <ReportedDefectCard
        inspection={inspection}
        itemResult={item}
        isOnServer={isOnServer}
        style={styles.cell}
      />
    ),
  };
}

function createChecklistSection({ section, itemResults }) {
  return {
    key: itemResults[0].id,
    title: section,
    data: itemResults,
    renderItem: ({ item, index }) => (
      <ItemResultRow
        itemResult={item}
        isFirst={index === 0}
        isLast={index === itemResults.length - 1}
      />
    ),
  };
}

function createAcknowledgmentSection(acknowledgedDefects) {
  return {
    key: 'acknowledgments',
    title: `Previous defects signed off (${acknowledgedDefects.length})`,
    // An unsent inspection can have a defect with only an id. Its summary still counts it.
    data: acknowledgedDefects.filter((defect) => defect.resolved_at),
    renderItem: ({ item }) => (
      <PreviousDefectCard defect={item} status={DEFECT_STATUS.ACKNOWLEDGED} style={styles.cell} />
    ),
  };
}

function renderSectionHeader({ section }) {
  return (
    <View style={styles.cell}>
      <SectionTitle title={section.title} hasRule />
    </View>
  );
}

function ReportFooter({ inspection, isOnServer }) {
  return (
    <View style={[styles.cell, styles.stack]}>
      {inspection.remarks && (
        <>
          <SectionTitle title="Remarks" hasRule />
          <Card>
            <AppText>{inspection.remarks}</AppText>
          </Card>
        </>
      )}
      <SectionTitle title="Signature" hasRule />
      <DriverSignatureCard inspection={inspection} />
      {isOnServer && (
        <>
          <SectionTitle title="Office review" hasRule />
          <ReviewCard inspection={inspection} />
        </>
      )}
    </View>
  );
}

/** The whole report as one virtualized list. header appears above the defects. */
export default function InspectionReport({ inspection, isOnServer, header, ...listProps }) {
  const sections = [
    createDefectSection(inspection, isOnServer),
    ...groupBySection(inspection.item_results).map(createChecklistSection),
    createAcknowledgmentSection(inspection.acknowledged_defects),
  ];

  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      renderSectionHeader={renderSectionHeader}
      ListHeaderComponent={<View style={styles.stack}>{header}</View>}
      ListFooterComponent={<ReportFooter inspection={inspection} isOnServer={isOnServer} />}
      initialNumToRender={INITIAL_CELL_COUNT}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING_TOKENS.lg },
  cell: { marginTop: SPACING_TOKENS.md },
  stack: { gap: SPACING_TOKENS.md },
});

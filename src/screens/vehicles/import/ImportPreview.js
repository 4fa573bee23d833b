import { formatInteger } from '@rigwalk/common';
import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import SectionTitle from '../../../components/SectionTitle';
import { COLOR_TOKENS, SPACING_TOKENS } from '../../../constants/theme';
import useScrollContentStyle from '../../../hooks/useScrollContentStyle';
import ColumnMapping from './ColumnMapping';
import ImportCounts from './ImportCounts';

const ERROR_STATUS_STYLE = { label: "Can't add", color: COLOR_TOKENS.danger };
const WARNING_STATUS_STYLE = { label: 'Warning', color: COLOR_TOKENS.warning };

// Errors are first, so thousands of warnings cannot hide a rejected row.
function listProblems({ errors, warnings }) {
  return [
    ...errors.map((error) => ({ ...error, statusStyle: ERROR_STATUS_STYLE })),
    ...warnings.map((warning) => ({ ...warning, statusStyle: WARNING_STATUS_STYLE })),
  ];
}

function renderProblem({ item: { row_number, message, statusStyle } }) {
  return (
    <Card accessible stripeColor={statusStyle.color} style={styles.problem}>
      <CardHeader title={`Row ${row_number}`} titleVariant="label" statusStyle={statusStyle} />
      <AppText variant="detail">{message}</AppText>
    </Card>
  );
}

/** children appear below the counts. */
export default function ImportPreview({ preview: { fileName, result }, children }) {
  const contentStyle = useScrollContentStyle();
  const problems = useMemo(() => listProblems(result), [result]);

  const header = (
    <>
      <Card stripeColor={COLOR_TOKENS.brand} style={styles.header}>
        <CardHeader title={fileName} />
        <ImportCounts result={result} />
        {children}
      </Card>
      <SectionTitle title="Columns" />
      <ColumnMapping columns={result.columns} />
      {problems.length > 0 && (
        <SectionTitle title={`Problems (${formatInteger(problems.length)})`} />
      )}
    </>
  );

  return (
    <FlatList
      data={problems}
      renderItem={renderProblem}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING_TOKENS.md },
  problem: { gap: SPACING_TOKENS.xs, padding: SPACING_TOKENS.md },
});

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RowPlace, RowProblem, SheetProblems } from '../../../domain/sheets';
import { Banner } from '../Message';
import { Panel } from '../Panel';
import { Text } from '../Text';

/** What is wrong with a sheet, row by row. It draws nothing for a sound sheet. */
export function ProblemList({ problems, problemCount }: SheetProblems) {
  const { t } = useTranslation();
  if (problemCount === 0) return null;

  const placeText = ({ tab, row }: RowPlace) =>
    tab ? t('sheets.rowOfTab', { tab, row }) : t('sheets.row', { row });
  const problemText = (problem: RowProblem) =>
    t(`sheets.problems.${problem.kind}`, {
      replace: problem.kind === 'repeats' ? { first: placeText(problem.first) } : problem,
    });

  return (
    <>
      <Banner
        icon="error-outline"
        tone="bad"
        text={t('sheets.problemCount', { count: problemCount })}
      />
      <Panel>
        <View role="list" className="gap-3">
          {problems.map((problem, index) => (
            <View role="listitem" key={index} className="gap-0.5">
              <Text variant="label" tone="bad">
                {placeText(problem)}
              </Text>
              <Text>{problemText(problem)}</Text>
            </View>
          ))}
        </View>
        {problemCount > problems.length && (
          <Text tone="muted">
            {t('sheets.moreProblems', { count: problemCount - problems.length })}
          </Text>
        )}
      </Panel>
    </>
  );
}

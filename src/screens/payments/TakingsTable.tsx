import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Takings } from '../../../domain/books';
import { formatYuan } from '../../../domain/money';
import { Facts } from '../../components/Facts';
import { SectionTitle } from '../../components/Panel';
import { TableRow, type Column } from '../../components/TablePage';
import { useWorkplace } from '../../context/place';
import { formatNearDay } from '../../i18n/format';

const figures = ['receivedFen', 'appliedFen', 'refundedFen', 'settledFen'] as const;

interface Line {
  when: string;
  purpose: string;
  covers: Takings[];
}

const sumOf = ({ covers }: Line, figure: (typeof figures)[number]) =>
  covers.reduce((total, each) => total + each[figure], 0);

/** Each day's money by purpose, and the total of them all. */
export function TakingsTable({ takings }: { takings: Takings[] }) {
  const { t } = useTranslation();
  const { wide } = useWorkplace();

  const lines: Line[] = [
    ...takings.map((each) => ({
      when: formatNearDay(each.day),
      purpose: t(`payments.purposes.${each.purpose}`),
      covers: [each],
    })),
    { when: t('common.total'), purpose: t('common.all'), covers: takings },
  ];
  const amounts = figures.map((figure) => ({
    title: t(`books.parts.${figure}`),
    alignEnd: true,
    cell: (line: Line) => formatYuan(sumOf(line, figure)),
  }));

  if (!wide) {
    return lines.map((line, index) => (
      <Fragment key={index}>
        <SectionTitle>{`${line.when} · ${line.purpose}`}</SectionTitle>
        <Facts
          facts={figures.map((figure) => [
            t(`books.parts.${figure}`),
            (figure === 'receivedFen' || sumOf(line, figure) > 0) &&
              formatYuan(sumOf(line, figure)),
          ])}
        />
      </Fragment>
    ));
  }
  const columns: Column<Line>[] = [
    { title: t('books.day'), cell: ({ when }) => when },
    { title: t('books.purpose'), cell: ({ purpose }) => purpose },
    ...amounts,
  ];
  return (
    <View>
      {lines.map((line, index) => (
        <TableRow
          key={index}
          item={line}
          columns={columns}
          first={index === 0}
          last={index === lines.length - 1}
        />
      ))}
    </View>
  );
}

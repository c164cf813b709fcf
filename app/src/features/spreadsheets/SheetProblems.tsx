import { fillIn } from '@island-ride/core/protocol';
import type { SheetProblem } from '@island-ride/core/spreadsheets';
import type { ReactNode } from 'react';
import { useText } from '../../i18n';
import { Banner, Card, Row, Stack } from '../../ui';
import { spreadsheetsText } from './text';

interface Props {
  problems: SheetProblem[];
  /** Sentences for the import's own codes. `{value}` and `{detail}` are filled from the problem. */
  wordings?: Record<string, string>;
}

export function SheetProblems({ problems, wordings }: Props): ReactNode {
  const text = useText(spreadsheetsText);
  const sentences: Partial<Record<string, string>> = { ...text.problems, ...wordings };
  if (problems.length === 0) return null;
  return (
    <Stack gap="md">
      <Banner tone="danger" message={text.notImported} />
      <Card padding="rows">
        {problems.map((problem, index) => (
          <Row
            key={index}
            title={problem.row ? text.place(problem.row, problem.column) : text.wholeFile}
            detail={fillIn(sentences[problem.code] ?? text.unreadable, problem)}
          />
        ))}
      </Card>
    </Stack>
  );
}

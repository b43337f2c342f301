import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { LEVEL_KINDS } from '../../../../domain/plans/schema';
import { IdlePlansNotice } from '../../../components/plans';
import { Page, PageScroll, Stack } from '../../../components/ui';
import { useAccount } from '../../../hooks/data';
import { useLeaveGuard } from '../../../navigation/useLeaveGuard';
import { LadderSection } from './LadderSection';
import { LevelSection } from './LevelSection';
import { MovingStopsSection } from './MovingStopsSection';
import { PlanChangeNotice, QueueNotice } from './PlanNotices';
import { PreviewProvider } from './PreviewContext';
import { SaveBar } from './SaveBar';
import { TradeSection } from './TradeSection';
import { usePlanEditor, type EditorStart } from './usePlanEditor';

export function PlanBuilder({ onSaved, ...start }: EditorStart & { onSaved: () => void }) {
  const { t } = useTranslation('plans');
  const { accountId, plan } = start;
  const accountLabel = useAccount(accountId, ({ label }) => label);
  const editor = usePlanEditor(start);
  const { guardSheet, allowLeaving } = useLeaveGuard(editor.form.formState.isDirty);
  const scroll = useRef<ScrollView>(null);

  async function save() {
    const problems = await editor.save();
    if (problems?.positionId || problems?.symbol) scroll.current?.scrollTo({ y: 0 });
    if (problems) return;
    allowLeaving();
    onSaved();
  }

  const saveLabel = t(plan && !editor.edited ? 'builder.saveAsNew' : 'builder.save');
  return (
    <PreviewProvider editor={editor}>
      <Page
        back
        title={t(plan ? 'builder.edit' : 'builder.new')}
        subtitle={accountLabel}
        scroll={false}
        pinned={plan && <PlanChangeNotice editor={editor} plan={plan} />}
        footer={<SaveBar editor={editor} label={saveLabel} onSave={save} />}
      >
        <PageScroll ref={scroll}>
          <IdlePlansNotice accountId={accountId} />
          <Stack gap="xxl">
            <Stack>
              <TradeSection editor={editor} />
              <QueueNotice editor={editor} />
            </Stack>
            {LEVEL_KINDS.map((kind) => (
              <LevelSection key={kind} editor={editor} kind={kind} />
            ))}
            <MovingStopsSection editor={editor} />
            <LadderSection editor={editor} />
          </Stack>
        </PageScroll>
        {guardSheet}
      </Page>
    </PreviewProvider>
  );
}

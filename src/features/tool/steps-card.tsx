import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import SquareFunction from 'lucide-react-native/icons/square-function';
import { type ReactNode, use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { evaluateTool } from '@/domain/tool/evaluate-tool';
import { createExampleForm, hasUserEntries } from '@/domain/tool/form';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { DisclosureHeading } from '@/ui/card-heading';
import { FadeIn } from '@/ui/fade-in';
import { StepList } from '@/ui/steps/step-list';

import { ScrollIntoViewContext } from './form-scroll-view';
import { useEvaluation, useToolSession } from './session-context';
import { offerUndo } from './use-clear-form';

/** Without a result, the steps of the worked example supply the titles and the symbols. */
function SymbolicSteps({ onShowExample }: { onShowExample: () => void }): ReactNode {
  const { t } = useTranslation(['tool', 'common']);
  const session = useToolSession();
  // Not a subscription: the deferred evaluation of the parent already renders this after each edit.
  const { form } = session.store.getState();
  const exampleForm = createExampleForm(session.definition, form.referenceTimeMs, form.entries);
  const { outcome } = evaluateTool(session.definition, exampleForm);

  function showExample(): void {
    if (hasUserEntries(session.definition.inputs, form))
      offerUndo(session, t('example'), t('common:undo'));
    session.replaceForm(exampleForm, 'example');
    onShowExample();
  }

  return (
    <>
      {outcome.status === 'complete' && (
        <StepList steps={outcome.result.steps} showsValues={false} />
      )}
      <Button
        label={t('steps.showExample')}
        icon={GraduationCap}
        variant="soft"
        onPress={showExample}
      />
    </>
  );
}

export function StepsCard(): ReactNode {
  const { t } = useTranslation('tool');
  const session = useToolSession();
  const { outcome } = useEvaluation(session.definition);
  const [isExpanded, setIsExpanded] = useState(false);
  const viewRef = useRef<View>(null);
  const isScrollPendingRef = useRef(false);
  const scrollIntoView = use(ScrollIntoViewContext);

  // The example adds content above this card, so the scroll waits for the render that shows it.
  useEffect(() => {
    if (isScrollPendingRef.current) scrollIntoView(viewRef.current);
    isScrollPendingRef.current = false;
  }, [isExpanded, outcome, scrollIntoView]);

  function requestScroll(): void {
    isScrollPendingRef.current = true;
  }

  return (
    <View ref={viewRef} collapsable={false}>
      <Card>
        <DisclosureHeading
          icon={SquareFunction}
          title={t('steps.title')}
          isExpanded={isExpanded}
          onPress={() => {
            session.deactivateInput();
            requestScroll();
            setIsExpanded(!isExpanded);
          }}
        />
        {isExpanded && (
          <FadeIn>
            <View className="gap-4 px-4 pb-4">
              {outcome.status === 'complete' ? (
                <StepList steps={outcome.result.steps} showsValues />
              ) : (
                <SymbolicSteps onShowExample={requestScroll} />
              )}
            </View>
          </FadeIn>
        )}
      </Card>
    </View>
  );
}

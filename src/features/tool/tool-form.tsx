import { observer } from 'mobx-react-lite';
import type { ComponentType } from 'react';
import type { FieldBinding, FormProps } from '../../runs/tool-ui';
import type { ToolSession } from '../../stores/tool-session';
import { Card } from '../../ui/card';
import { useToolServices } from '../result/use-tool-ui';

interface ToolFormProps {
  session: ToolSession;
  Form: ComponentType<FormProps>;
  onSubmit: () => void;
}

export const ToolForm = observer(function ToolForm({ session, Form, onSubmit }: ToolFormProps) {
  const services = useToolServices();
  const { values, typedValues, input, isRunning } = session;

  function bindField(name: string): FieldBinding {
    const value = values[name] ?? '';
    // An empty field that the user has not touched yet is not an error.
    const isPristine = value === '' && typedValues[name] === undefined;
    return {
      value,
      error: input.ok || isPristine ? undefined : input.errors[name],
      note: input.ok ? input.notes?.[name] : undefined,
      isDisabled: isRunning,
      onChange: (nextValue) => session.setValues({ [name]: nextValue }),
      onSubmit,
    };
  }

  return (
    <Card>
      <Form
        values={values}
        setValues={(changes) => session.setValues(changes)}
        bindField={bindField}
        isRunning={isRunning}
        services={services}
      />
    </Card>
  );
});

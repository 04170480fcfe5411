import { useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { BrokerFormValues } from '../../services/brokers/brokerForm';
import { getDefaultPort } from '../../services/brokers/defaultPorts';
import { type BrokerAddress, parseBrokerAddress } from '../../services/brokers/parseBrokerAddress';

type Protocol = Pick<BrokerFormValues, 'transport' | 'tls'>;

/** Keeps the host, port, transport and TLS fields consistent with each other. */
export interface EndpointFields {
  /** Changes the transport or TLS. A port that the user has not touched follows. */
  changeProtocol(changes: Partial<Protocol>): void;
  /** Spreads a URL or `host:port` in the host field over the other fields. */
  splitAddress(): void;
  handlePortInput(): void;
}

export function useEndpointFields(form: UseFormReturn<BrokerFormValues>): EndpointFields {
  const isPortTouchedRef = useRef(false);

  function setFields(fields: Partial<BrokerAddress>): void {
    for (const [name, value] of Object.entries(fields)) {
      form.setValue(name as keyof BrokerAddress, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  function changeProtocol(changes: Partial<Protocol>): void {
    const { port, transport, tls } = form.getValues();
    const isPortUntouched = !isPortTouchedRef.current && Number(port) === getDefaultPort({ transport, tls });
    const nextPort = isPortUntouched ? String(getDefaultPort({ transport, tls, ...changes })) : port;
    setFields({ ...changes, port: nextPort });
  }

  function splitAddress(): void {
    const address = parseBrokerAddress(form.getValues('host'));
    if (!address) return;
    const { port, transport, tls } = address;
    if (port !== undefined) {
      isPortTouchedRef.current = true;
    } else if (transport !== undefined && tls !== undefined) {
      // A URL without a port means its scheme's default.
      isPortTouchedRef.current = false;
      setFields({ port: String(getDefaultPort({ transport, tls })) });
    } else if (transport !== undefined) {
      changeProtocol({ transport });
    }
    setFields(address);
  }

  function handlePortInput(): void {
    isPortTouchedRef.current = true;
    void form.trigger('port');
  }

  return { changeProtocol, splitAddress, handlePortInput };
}

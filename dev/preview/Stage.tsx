import React, {useEffect, useRef} from 'react';
import {labels} from '../../src/i18n/labels';
import {DEFAULT_SWITCHES, SWITCH_NAMES} from './switches';

type FrameRef = React.RefObject<HTMLIFrameElement | null>;

function qrPictureIn(frame: FrameRef): string | null {
  const qr = frame.current?.contentDocument?.querySelector(
    `[aria-label="${labels.myCode.qr}"] svg`,
  );
  return qr
    ? `data:image/svg+xml,${encodeURIComponent(
        new XMLSerializer().serializeToString(qr),
      )}`
    : null;
}

const switchesOf = (frame: FrameRef) =>
  frame.current?.contentWindow?.previewSwitches;

const StagedDevice: React.FC<{
  name: string;
  frame: FrameRef;
  facing: FrameRef;
}> = ({name, frame, facing}) => {
  useEffect(() => {
    const pointCamera = () =>
      switchesOf(frame)?.setState({cameraPicture: qrPictureIn(facing)});
    const timer = setInterval(pointCamera, 500);
    return () => clearInterval(timer);
  }, [frame, facing]);

  return (
    <section>
      <iframe
        ref={frame}
        title={name}
        src={`/?device=${encodeURIComponent(name)}&platform=phone`}
      />
      <div>
        {SWITCH_NAMES.map(switchName => (
          <label key={switchName}>
            <input
              type="checkbox"
              defaultChecked={DEFAULT_SWITCHES[switchName]}
              onChange={event =>
                switchesOf(frame)?.setState({
                  [switchName]: event.target.checked,
                })
              }
            />
            {switchName}
          </label>
        ))}
      </div>
    </section>
  );
};

/** Two devices side by side, each with its camera facing the other's screen. */
export const Stage: React.FC = () => {
  const left = useRef<HTMLIFrameElement>(null);
  const right = useRef<HTMLIFrameElement>(null);
  return (
    <main className="stage">
      <StagedDevice name="手機 A" frame={left} facing={right} />
      <StagedDevice name="手機 B" frame={right} facing={left} />
    </main>
  );
};

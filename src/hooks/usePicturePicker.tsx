import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Viewfinder } from '../components/files/Viewfinder';
import { Sheet } from '../components/modals/Sheet';
import { Row } from '../components/Row';
import { pickPictures, pictureSources, type LocalFile, type PictureSource } from '../utils/pickers';

const icons = { camera: 'photo-camera', library: 'photo-library' } as const;
const everySource = Object.keys(pictureSources) as PictureSource[];

/** The sources that the person has not denied. They can change their mind in the phone's settings. */
function useAllowedSources() {
  const [allowed, setAllowed] = useState(everySource);
  const recheck = useCallback(() => {
    void Promise.all(everySource.map((source) => pictureSources[source].permission())).then(
      (answers) => setAllowed(everySource.filter((_, at) => answers[at]?.status !== 'denied')),
    );
  }, []);
  useEffect(() => {
    recheck();
    const following = AppState.addEventListener('change', recheck);
    return () => following.remove();
  }, [recheck]);
  return { allowed, recheck };
}

/**
 * Asks for up to `max` pictures. Hide the control unless `available`, and render `sheet`. Photos
 * are taken with the phone's camera app, or in the sheet if `withViewfinder`.
 */
export function usePicturePicker(
  max: number,
  onPicked: (pictures: LocalFile[]) => unknown,
  { withViewfinder = false } = {},
) {
  const { t } = useTranslation();
  const { allowed, recheck } = useAllowedSources();
  const [step, setStep] = useState<'closed' | 'choosing' | 'aiming'>('closed');
  const close = () => setStep('closed');

  async function aim() {
    const { granted } = await pictureSources.camera.ask();
    recheck();
    setStep(granted ? 'aiming' : 'closed');
  }

  // The sheet closes last, since iOS cannot present a picker over a modal that is leaving.
  async function handOver(picking: LocalFile[] | Promise<LocalFile[]>) {
    try {
      const pictures = await picking;
      if (pictures.length > 0) await onPicked(pictures);
    } finally {
      recheck();
      close();
    }
  }

  const pick = (source: PictureSource) =>
    source === 'camera' && withViewfinder ? aim() : handOver(pickPictures(source, max));

  return {
    available: allowed.length > 0,
    open: () => setStep('choosing'),
    sheet: step !== 'closed' && (
      <Sheet title={t('files.addPicture')} onClose={close} tall={step === 'aiming'}>
        {step === 'aiming' ? (
          <Viewfinder onTaken={(picture) => handOver([picture])} />
        ) : (
          allowed.map((source) => (
            <Row
              key={source}
              icon={icons[source]}
              title={t(`files.from.${source}`)}
              onPress={() => pick(source)}
            />
          ))
        )}
      </Sheet>
    ),
  };
}

import React from 'react';
import {useTranslation} from 'react-i18next';
import type {ProblemCode} from '../../i18n';
import {Banner, type BannerProps} from './Banner';

type ProblemBannerProps = {problem: ProblemCode} & Partial<
  Omit<BannerProps, 'title' | 'hint'>
>;

export const ProblemBanner: React.FC<ProblemBannerProps> = ({
  problem,
  ...banner
}) => {
  const {t} = useTranslation();
  return (
    <Banner
      tone="bad"
      title={t(`problems.${problem}.title`)}
      hint={t(`problems.${problem}.hint`)}
      {...banner}
    />
  );
};

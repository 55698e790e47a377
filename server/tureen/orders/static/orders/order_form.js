// Optional enhancements of the order form, which works without them. The server computes every amount.

const orderForm = document.getElementById('order-form');

function enableRunningTotal(headcountInput, runningTotal) {
  headcountInput.addEventListener('input', async () => {
    const headcount = headcountInput.value;
    const response = await fetch(`${runningTotal.dataset.url}&${new URLSearchParams({ headcount })}`).catch(() => null);
    // After a failure, no total is better than the previous headcount's. The next step shows it again.
    const fragment = response?.ok ? await response.text() : '';
    if (headcountInput.value === headcount) {
      runningTotal.innerHTML = fragment;
    }
  });
}

function enableCharacterCount(textarea, counter) {
  function updateCount() {
    counter.textContent = `${textarea.value.length} / ${textarea.maxLength}`;
  }
  textarea.addEventListener('input', updateCount);
  updateCount();
}

/** Posts the answers to the same step in the chosen language, because following the link would discard them. */
function switchLanguage(event) {
  event.preventDefault();
  const submitter = Object.assign(document.createElement('button'), {
    name: 'step',
    value: orderForm.dataset.step,
    formAction: event.currentTarget.href,
    hidden: true,
  });
  orderForm.append(submitter);
  orderForm.requestSubmit(submitter);
}

const dietaryCounter = document.getElementById('dietary-count');
if (dietaryCounter) {
  enableRunningTotal(orderForm.elements.headcount, document.getElementById('running-total'));
  enableCharacterCount(orderForm.elements.dietary, dietaryCounter);
}
for (const link of document.querySelectorAll('.language-switcher a')) {
  link.addEventListener('click', switchLanguage);
}
